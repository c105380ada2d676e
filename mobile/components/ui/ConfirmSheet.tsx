import { useEffect, useState, type ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { ButtonPair } from './ButtonPair';
import { Sheet, type SheetProps } from './Sheet';
import { Text } from './Text';
import { FieldError } from './TextField';

type ConfirmSheetProps = SheetProps & {
  confirmLabel: string;
  onConfirm: () => void;
  message?: string;
  /** Why the last try failed. A notice would be hidden behind the sheet. */
  error?: string;
  danger?: boolean;
  busy?: boolean;
  disabled?: boolean;
};

// On a slow phone she taps again well after a quick double tap would have ended.
const doubleTapMs = 800;

/** "Yes" appears where she has just tapped, so the second half of a double tap must not count. */
function Answers({ lesser, main }: ComponentProps<typeof ButtonPair>) {
  const [held, setHeld] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setHeld(false), doubleTapMs);
    return () => clearTimeout(timer);
  }, []);
  return <ButtonPair lesser={lesser} main={{ ...main, held }} />;
}

export function ConfirmSheet(props: ConfirmSheetProps) {
  const { open, title, onClose, message, children, error, busy, disabled } = props;
  const { t } = useTranslation();
  return (
    <Sheet open={open} title={title} onClose={onClose}>
      {message && <Text>{message}</Text>}
      {children}
      <FieldError message={error} />
      <Answers
        lesser={{ label: t('common.back'), onPress: onClose, disabled: busy }}
        main={{
          label: props.confirmLabel,
          onPress: props.onConfirm,
          variant: props.danger ? 'danger' : 'primary',
          busy,
          disabled,
        }}
      />
    </Sheet>
  );
}

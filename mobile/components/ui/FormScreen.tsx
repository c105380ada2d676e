import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton, type ActionButtonProps } from './ActionButton';
import { ConfirmSheet } from './ConfirmSheet';
import { goBack, type HeaderProps } from './Header';
import { Screen } from './Screen';
import { FieldError } from './TextField';

type FormScreenProps = HeaderProps & {
  children: ReactNode;
  submit: ActionButtonProps;
  /** Why the last save failed. */
  error?: string;
  formState: { isDirty: boolean; errors: object };
};

/** A react-hook-form with its button pinned below. Going back asks first if anything was typed. */
export function FormScreen(props: FormScreenProps) {
  const { children, submit, error, formState, onBack = goBack, ...header } = props;
  const { t } = useTranslation();
  const [asking, setAsking] = useState(false);
  // The field in question may be scrolled out of sight.
  const hasMistakes = Object.keys(formState.errors).length > 0;
  return (
    <Screen
      {...header}
      onBack={onBack && formState.isDirty ? () => setAsking(true) : onBack}
      footer={
        <>
          <FieldError message={hasMistakes ? t('joining.checkTheForm') : error} />
          <ActionButton {...submit} />
        </>
      }>
      {children}
      <ConfirmSheet
        open={asking}
        title={t('hours.leave.question')}
        confirmLabel={t('hours.leave.confirm')}
        danger
        onConfirm={() => {
          setAsking(false);
          if (onBack) onBack();
        }}
        onClose={() => setAsking(false)}
      />
    </Screen>
  );
}

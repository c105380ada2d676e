import { createContext, useContext, useEffect, useState, type ReactNode } from 'react';
import { AccessibilityInfo } from 'react-native';
import { NoticeBar, type Notice } from '~/components/ui/NoticeBar';

const NoticeContext = createContext<(notice: Notice) => void>(() => {});

/** Long enough for a slow reader, and longer when there is something to tap. */
const showingMs = ({ message, action }: Notice) => (action ? 8000 : 3000) + message.length * 60;

export function NoticeProvider({ children }: { children: ReactNode }) {
  const [notice, setNotice] = useState<Notice | null>(null);

  useEffect(() => {
    if (!notice) return;
    AccessibilityInfo.announceForAccessibility(notice.message);
    const timer = setTimeout(() => setNotice(null), showingMs(notice));
    return () => clearTimeout(timer);
  }, [notice]);

  return (
    <NoticeContext value={setNotice}>
      {children}
      {notice && <NoticeBar notice={notice} onDone={() => setNotice(null)} />}
    </NoticeContext>
  );
}

export const useNotice = () => ({ announce: useContext(NoticeContext) });

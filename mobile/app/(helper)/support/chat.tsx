import { useLocalSearchParams } from 'expo-router';
import { SupportChat } from '~/components/support/SupportChat';

/** Her thread at any hour, so that she can read an answer after support has closed. */
export default function SupportChatScreen() {
  const { jobId } = useLocalSearchParams<{ jobId?: string }>();
  return <SupportChat jobId={jobId} />;
}

export default function SupportChatScreen(): null {
  return null;
}

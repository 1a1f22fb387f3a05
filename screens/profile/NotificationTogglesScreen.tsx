export default function NotificationTogglesScreen(): null {
  return null;
}

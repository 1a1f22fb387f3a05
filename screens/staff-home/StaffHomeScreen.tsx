export default function StaffHomeScreen(): null {
  return null;
}

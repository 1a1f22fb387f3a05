export function useStaffOrderNotifications(): void {}

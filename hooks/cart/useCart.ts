export function useCart(): { boxCount: number } {
  return { boxCount: 0 };
}

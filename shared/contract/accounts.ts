import type { IsoDateTime, Language } from './common.ts';

export const ROLES = ['buyer', 'staff'] as const;
export type Role = (typeof ROLES)[number];

export interface NotificationToggles {
  notifyOnPayment: boolean;
  notifyBeforePickup: boolean;
  notifyOnRefund: boolean;
  /** New and cancelled orders at the user's own location. */
  notifyOnStaffOrders: boolean;
}

export interface User extends NotificationToggles {
  id: string;
  /** E.164. */
  phone: string;
  role: Role;
  language: Language;
  cityId: string | null;
  createdAt: IsoDateTime;
}

export interface SignInCodeRequest {
  phone: string;
  language: Language;
}

export interface SignInRequest {
  phone: string;
  code: string;
  role: Role;
  language: Language;
}

export interface SignInResponse {
  token: string;
  user: User;
}

export interface UserUpdate extends Partial<NotificationToggles> {
  cityId?: string;
  language?: Language;
  role?: Role;
  pushToken?: string | null;
}

export interface UserStats {
  boxesSaved: number;
  moneySavedKzt: number;
  kgSaved: number;
}

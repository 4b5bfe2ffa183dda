import type { components } from '@/api/schema';

/** Every schema of the API contract, by name. */
export type Schemas = components['schemas'];

export type ErrorCode = Schemas['ErrorCode'];
export type Membership = Schemas['Membership'];
export type Role = Schemas['Role'];
export type User = Schemas['User'];

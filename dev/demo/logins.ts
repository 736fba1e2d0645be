import type { LoginRequest } from '@/api/api-client';

export const DEMO_PASSWORD = 'rollmark-demo';

export const DEMO_GOLFER: LoginRequest = { email: 'sam@example.com', password: DEMO_PASSWORD };
export const DEMO_COACH: LoginRequest = { email: 'alex@example.com', password: DEMO_PASSWORD };

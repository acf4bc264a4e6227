import { z } from 'zod';
import { LIMITS } from '../limits';
import { passwordFault } from '../rules/passwords';
import { ROLES } from '../rules/permissions';
import type { EndpointTable } from './endpoint';
import { doneSchema, idSchema, pageOf, timestampSchema, typedText } from './fields';

export const LANGUAGES = ['en', 'es', 'it', 'uk', 'el'] as const;
export type Language = (typeof LANGUAGES)[number];
export const languageSchema = z.enum(LANGUAGES);

export const emailSchema = typedText(254).toLowerCase().min(1);
const passwordSchema = z.string().min(1).max(LIMITS.passwordLength);

const daysSchema = z.record(z.string(), z.int()).default({});

/** The days that an organization allows. What has no entry has no deadline, or else the default. */
export const intervalsSchema = z.object({
  /** From first seen to repaired, by severity. */
  responseDays: daysSchema,
  /** Between inspections, by asset type. */
  inspectionDays: daysSchema,
  /** Between surveys, by road class. */
  surveyDays: daysSchema,
});
export type Intervals = z.infer<typeof intervalsSchema>;

const organizationSchema = z.object({
  id: idSchema,
  name: z.string(),
  accessEndsAt: timestampSchema.nullable(),
  timeZone: z.string(),
  /** True for demo data. */
  simulated: z.boolean(),
  intervals: intervalsSchema.prefault({}),
});
export type Organization = z.infer<typeof organizationSchema>;

const userSchema = z.object({
  id: idSchema,
  orgId: idSchema,
  teamId: idSchema,
  teamName: z.string(),
  displayName: z.string(),
  email: z.string(),
  role: z.enum(ROLES),
  /** Null until the user chooses one; the device's language applies until then. */
  language: languageSchema.nullable(),
});
export type User = z.infer<typeof userSchema>;

export const accountSchema = z.object({ user: userSchema, organization: organizationSchema });
export type Account = z.infer<typeof accountSchema>;

const grantSchema = accountSchema.extend({
  accessToken: z.string(),
  refreshToken: z.string(),
  accessEndsAt: timestampSchema.nullable(),
});
export type Grant = z.infer<typeof grantSchema>;

export const credentialsSchema = z.object({ email: emailSchema, password: passwordSchema });
export type Credentials = z.infer<typeof credentialsSchema>;

export const passwordChangeSchema = z
  .object({ current: passwordSchema, new: passwordSchema })
  .superRefine((change, context) => {
    const fault = passwordFault(change.new, change.current);
    if (fault) context.addIssue({ code: 'custom', path: ['new'], message: fault });
  });

const demoLoginSchema = z.object({
  role: z.enum(ROLES),
  email: z.string(),
  password: z.string(),
});
export type DemoLogin = z.infer<typeof demoLoginSchema>;

const refreshTokenSchema = z.object({ refreshToken: z.string().min(1).max(200) });

export const accountEndpoints = {
  health: {
    method: 'GET',
    path: '/health',
    summary: 'Whether the server and its database answer',
    access: 'public',
    response: doneSchema,
  },
  listDemoLogins: {
    method: 'GET',
    path: '/auth/demo-logins',
    summary: 'One-tap accounts of a demo server; empty on a real one',
    access: 'public',
    response: pageOf(demoLoginSchema),
  },
  login: {
    method: 'POST',
    path: '/auth/login',
    summary: 'Sign in',
    access: 'public',
    body: credentialsSchema,
    response: grantSchema,
  },
  refresh: {
    method: 'POST',
    path: '/auth/refresh',
    summary: 'Get a new access token',
    access: 'public',
    body: refreshTokenSchema,
    response: grantSchema,
  },
  logout: {
    method: 'POST',
    path: '/auth/logout',
    summary: 'Revoke a refresh token and its access tokens',
    access: 'public',
    body: refreshTokenSchema,
    response: doneSchema,
  },
  changePassword: {
    method: 'POST',
    path: '/auth/password',
    summary: "Change the password, which ends the user's other sessions",
    access: 'view',
    body: passwordChangeSchema,
    response: doneSchema,
  },
  getAccount: {
    method: 'GET',
    path: '/me',
    summary: 'The signed-in user and their organization',
    access: 'view',
    response: accountSchema,
  },
  updateAccount: {
    method: 'PATCH',
    path: '/me',
    summary: "Save the user's language",
    access: 'view',
    body: z.object({ language: languageSchema }),
    response: accountSchema,
  },
} as const satisfies EndpointTable;

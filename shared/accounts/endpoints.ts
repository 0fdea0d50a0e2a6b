import * as z from "zod";
import { endpoint } from "@/shared/core/endpoint";
import {
  code,
  codeRequestSchema,
  codeSignInSchema,
  loginSchema,
  newPassword,
  passwordResetSchema,
  signedInSchema,
  signUpSchema,
} from "./credentials";
import { reauthenticationSchema } from "./reauthentication";
import { userChangesSchema, userSchema } from "./user";

const signsIn = { method: "POST", access: "public", output: signedInSchema } as const;
const givesUser = { access: "user", output: userSchema } as const;

export const accountEndpoints = {
  signUp: endpoint({
    ...signsIn,
    summary: "Create an account and sign in",
    path: "/auth/signup",
    body: signUpSchema,
    creates: true,
  }),
  login: endpoint({ ...signsIn, summary: "Sign in with a password", path: "/auth/login", body: loginSchema }),
  requestCode: endpoint({
    summary: "Mail a one-time code",
    method: "POST",
    path: "/auth/code/request",
    access: "public",
    body: codeRequestSchema,
  }),
  verifyCode: endpoint({
    ...signsIn,
    summary: "Sign in, or up, with a code",
    path: "/auth/code/verify",
    body: codeSignInSchema,
  }),
  resetPassword: endpoint({
    ...signsIn,
    summary: "Set a new password with a code",
    path: "/auth/password/reset",
    body: passwordResetSchema,
  }),
  refresh: endpoint({
    ...signsIn,
    summary: "Trade a refresh token for new tokens",
    path: "/auth/refresh",
    body: z.object({ refreshToken: z.string().max(200) }),
  }),
  logout: endpoint({ summary: "End this session", method: "POST", path: "/auth/logout", access: "user" }),
  logoutEverywhere: endpoint({
    summary: "End all of the user's sessions",
    method: "POST",
    path: "/auth/logout/all",
    access: "user",
  }),
  changePassword: endpoint({
    ...givesUser,
    summary: "Set a new password and end the user's other sessions",
    method: "PUT",
    path: "/me/password",
    body: reauthenticationSchema.safeExtend({ newPassword }),
  }),
  me: endpoint({ ...givesUser, summary: "The signed-in user", method: "GET", path: "/me" }),
  updateMe: endpoint({
    ...givesUser,
    summary: "Change personal data",
    method: "PATCH",
    path: "/me",
    body: userChangesSchema,
  }),
  correctEmail: endpoint({
    ...givesUser,
    summary: "Correct an address that is not confirmed",
    method: "PUT",
    path: "/me/email",
    body: loginSchema,
  }),
  requestConfirmation: endpoint({
    summary: "Mail a code that confirms the address",
    method: "POST",
    path: "/me/email/code",
    access: "user",
  }),
  confirmEmail: endpoint({
    ...givesUser,
    summary: "Confirm the address",
    method: "POST",
    path: "/me/email/confirm",
    body: z.object({ code }),
  }),
  requestReauthenticationCode: endpoint({
    summary: "Mail a code that replaces the password in a sensitive request",
    method: "POST",
    path: "/me/code",
    access: "user",
  }),
};

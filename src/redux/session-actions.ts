import { createAction, isAnyOf } from '@reduxjs/toolkit';

export type SessionEndReason = 'signed_out' | 'revoked' | 'business_deleted';

/** `issued` means that the server has just created the account. */
type CodeSource = 'typed' | 'stored' | 'issued';

export const sessionStarted = createAction<{ codeSource: CodeSource }>('session/started');

export const sessionEnded = createAction<SessionEndReason>('session/ended');

export const signInCodeReplaced = createAction('session/signInCodeReplaced');

/** Drops everything that the server can send again, after it has caused a rendering error. */
export const cacheDiscarded = createAction('session/cacheDiscarded');

export const isAccountChange = isAnyOf(sessionStarted, sessionEnded);

export const isCacheReset = isAnyOf(isAccountChange, cacheDiscarded);

import { createContext, useContext, useState } from 'react';

const TypedEmail = createContext();

/** Carries the e-mail from Sign in to Forgot password. A route param would leave it in the browser's history. */
export const TypedEmailProvider = ({ children }) => <TypedEmail value={useState('')}>{children}</TypedEmail>;

export const useTypedEmail = () => useContext(TypedEmail);

import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';
import type { StoredValue } from '../offline/storedValues';

const preferencesSchema = z.object({
  /** Null follows the phone. */
  language: z.enum(['id', 'en']).nullable(),
  paymentSound: z.boolean(),
  speakAmount: z.boolean().default(false),
});
export type Preferences = z.infer<typeof preferencesSchema>;

/** They belong to the phone, so they outlive a sign-out. */
export const storedPreferences: StoredValue<Preferences> = {
  key: 'preferences',
  schema: preferencesSchema,
  initial: { language: null, paymentSound: true, speakAmount: false },
};

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState: storedPreferences.initial,
  reducers: {
    preferencesSaved: (_state, action: PayloadAction<Preferences>) => action.payload,
  },
});

export const { preferencesSaved } = preferencesSlice.actions;

import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { SupportContact } from '@domain/contracts/accounts';
import type { Language } from '@domain/language';

interface SettingsState {
  /** Null follows the phone's language. */
  language: Language | null;
  supportContact: SupportContact | null;
}

const initialState: SettingsState = { language: null, supportContact: null };

export const settingsSlice = createSlice({
  name: 'settings',
  initialState,
  reducers: {
    languageSelected(state, action: PayloadAction<Language>) {
      state.language = action.payload;
    },
    supportContactLoaded(state, action: PayloadAction<SupportContact>) {
      state.supportContact = action.payload;
    },
  },
});

export const { languageSelected, supportContactLoaded } = settingsSlice.actions;

export type SettingsTabParams = {
  Settings: undefined;
};

export type SettingsStackParams = {
  Profile: undefined;
  ShopDetails: undefined;
  ChangePassword: undefined;
  SetPin: undefined;
  TrustedDevices: undefined;
  DeleteAccount: undefined;
};

export type ReportsTabParams = {
  Reports: undefined;
};

export type ReportsStackParams = {
  Collect: undefined;
  Statement: { customerId: string };
  Export: undefined;
};

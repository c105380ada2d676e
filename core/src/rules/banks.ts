/** Each bank's universal branch code, which works for an account at any of its branches. */
export const banks = [
  { name: 'Capitec', branchCode: '470010' },
  { name: 'FNB', branchCode: '250655' },
  { name: 'Absa', branchCode: '632005' },
  { name: 'Standard Bank', branchCode: '051001' },
  { name: 'Nedbank', branchCode: '198765' },
  { name: 'TymeBank', branchCode: '678910' },
  { name: 'African Bank', branchCode: '430000' },
  { name: 'Postbank', branchCode: '460005' },
  { name: 'Discovery Bank', branchCode: '679000' },
  { name: 'Bidvest Bank', branchCode: '462005' },
  { name: 'Investec', branchCode: '580105' },
] as const;

/** Always four dots, so that the mask does not tell the number's length. */
export const maskAccountNumber = (lastFour: string) => `•••• ${lastFour}`;

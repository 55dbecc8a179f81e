// CommonJS, because tailwind.config.js and app.config.js load this file in Node.
const colors = {
  brand: '#F36031',
  brandTint: '#FFF3EC',
  brandSoft: '#FCCDB9',
  action: '#C2410C',
  actionPressed: '#9A3412',
  selectedRange: '#FDE6DC',

  pageBackground: '#F9FAFB',
  surface: '#FFFFFF',
  mutedBackground: '#F3F4F6',
  border: '#E5E7EB',
  inputBorder: '#C4C9D2',
  backdrop: '#00000066',

  text: '#111827',
  secondaryText: '#4B5563',
  mutedText: '#6B7280',
  disabledText: '#9CA3AF',

  positive: '#15803D',
  live: '#16A34A',
  danger: '#B91C1C',
  dangerBorder: '#DC2626',

  pending: '#92400E',
  pendingTint: '#FDEFD8',
  confirmed: '#166534',
  confirmedTint: '#DAF0E2',
  inHouse: '#075985',
  inHouseTint: '#D8F1FB',
  completed: '#115E59',
  completedTint: '#D8EEEC',
  neutral: '#4B5563',
  neutralTint: '#E7E8EB',
  error: '#991B1B',
  errorTint: '#FEE2E2',

  partlyBooked: '#E4F4EA',
  fullyBooked: '#B5E3C6',

  toastSuccess: '#4ADE80',
  toastError: '#FCA5A5',
  toastAction: '#FDBA74',

  illustrationSky: '#FDE3B8',
  illustrationSun: '#FBB040',
  illustrationHill: '#F9C787',
};

module.exports = { colors };

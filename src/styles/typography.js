export const fontFamilies = {
  regular: 'Inter_400Regular',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
};

export const textVariants = {
  micro: { fontSize: 11, lineHeight: 14, weight: 'regular' },
  caption: { fontSize: 12, lineHeight: 16, weight: 'regular' },
  secondary: { fontSize: 13, lineHeight: 18, weight: 'regular' },
  label: { fontSize: 13, lineHeight: 18, weight: 'semibold' },
  body: { fontSize: 14, lineHeight: 20, weight: 'regular' },
  control: { fontSize: 15, lineHeight: 20, weight: 'regular' },
  rowTitle: { fontSize: 15, lineHeight: 20, weight: 'semibold' },
  cardTitle: { fontSize: 16, lineHeight: 22, weight: 'bold' },
  heading: { fontSize: 18, lineHeight: 24, weight: 'bold' },
  screenTitle: { fontSize: 20, lineHeight: 26, weight: 'bold' },
  bandTitle: { fontSize: 22, lineHeight: 28, weight: 'bold' },
  amount: { fontSize: 28, lineHeight: 34, weight: 'bold', letterSpacing: -0.4 },
  display: { fontSize: 34, lineHeight: 42, weight: 'bold', letterSpacing: -0.8 },
};

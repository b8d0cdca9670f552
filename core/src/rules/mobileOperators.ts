export const MOBILE_OPERATORS = ['Telkomsel', 'by.U', 'Indosat', 'XL', 'Axis', 'Tri', 'Smartfren'] as const;
export type MobileOperator = (typeof MOBILE_OPERATORS)[number];

const prefixes: Record<MobileOperator, number[]> = {
  Telkomsel: [811, 812, 813, 821, 822, 823, 851, 852, 853],
  'by.U': [851],
  Indosat: [814, 815, 816, 855, 856, 857, 858],
  XL: [817, 818, 819, 859, 877, 878, 879],
  Axis: [831, 832, 833, 838],
  Tri: [895, 896, 897, 898, 899],
  Smartfren: [881, 882, 883, 884, 885, 886, 887, 888, 889],
};

/** Whose number this is, known from its first digits on. There are two for 0851, which Telkomsel shares with by.U. */
export function mobileOperatorsOf(typed: string): MobileOperator[] {
  const national = typed.replace(/\D/g, '').replace(/^(62)?0?/, '');
  const prefix = Number(national.slice(0, 3));
  return MOBILE_OPERATORS.filter((operator) => prefixes[operator].includes(prefix));
}

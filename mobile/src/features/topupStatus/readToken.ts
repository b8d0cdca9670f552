import { withoutSeparators } from '@qris/core/rules/identity';
import { inFours } from '../../i18n/inFours';

/** The meter's owner, its tariff and power, and the energy bought, which may come with its unit. */
const USUAL_DETAILS = /^([^/]+)\/([^/]+\/[^/]+)\/([\d.,]+) ?(?:kwh)?$/i;

type Token = { digits: string; owner?: string; tariff?: string; kilowattHours?: string; otherDetails?: string };

/** Reads a biller's `token/name/tariff/power/kWh`. Details in any other shape are kept as they came. */
export function readToken(serialOrToken: string): Token | null {
  const [first = '', ...rest] = serialOrToken.split('/');
  const digits = withoutSeparators(first);
  if (!/^\d{20}$/.test(digits)) return null;

  const details = rest.join('/');
  const usual = USUAL_DETAILS.exec(details);
  if (usual === null) return { digits: inFours(digits), otherDetails: details };
  const [, owner, tariff, kilowattHours] = usual;
  return { digits: inFours(digits), owner, tariff, kilowattHours };
}

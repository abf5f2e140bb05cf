import type { Buyer } from './schemas';

/** Every printer has it, and a certificate's number does not. */
const SEPARATOR = ' | ';

type Exempted = Pick<Buyer, 'certificate' | 'name'>;

/** What an exempt sale stores, and its receipt and the list of exempt sales print. The name is optional. */
export const exemptionText = ({ certificate, name }: Exempted) =>
  name ? certificate + SEPARATOR + name : certificate;

export function parseExemption(text: string | null): Exempted {
  const [certificate = '', ...name] = (text ?? '').split(SEPARATOR);
  return { certificate, name: name.join(SEPARATOR) };
}

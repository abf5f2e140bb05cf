// Import this file only when it is needed: its libraries are large. They need this one loaded first.
import 'reflect-metadata';
import { AsnConvert } from '@peculiar/asn1-schema';
import {
  GeneralName,
  GeneralSubtree,
  GeneralSubtrees,
  id_ce_nameConstraints,
  NameConstraints,
} from '@peculiar/asn1-x509';
import * as x509 from '@peculiar/x509';
import { DAY_LENGTH } from '@point-sale/core/time/days';
import { PRIVATE_RANGES } from './addresses';

/** What tablets know a server by. Certificates and the key are PEM. */
export interface Identity {
  /** Such as `point-sale-3fa91c.local`. */
  name: string;
  /** What a tablet installs. Its key signed `issuer`, and was then thrown away. */
  root: string;
  issuer: string;
  issuerKey: string;
}

const ALGORITHM = { name: 'ECDSA', namedCurve: 'P-256', hash: 'SHA-256' };
/** Fixed, so that a wrong clock on the first day does no lasting harm. */
const AUTHORITY_LIFE = { notBefore: new Date('2020-01-01'), notAfter: new Date('2100-01-01') };
const CERTIFICATE_LIFE = 365 * DAY_LENGTH;
/** For a tablet whose clock is behind. */
const BACKDATING = 30 * DAY_LENGTH;

const newKeys = () => crypto.subtle.generateKey(ALGORITHM, true, ['sign', 'verify']);
const forServersOnly = () => new x509.ExtendedKeyUsageExtension([x509.ExtendedKeyUsage.serverAuth]);

function authorityExtensions(name: string, authoritiesBelow: number) {
  const permitted = [{ dNSName: name }, ...PRIVATE_RANGES.map((iPAddress) => ({ iPAddress }))];
  const permittedSubtrees = new GeneralSubtrees(
    permitted.map((base) => new GeneralSubtree({ base: new GeneralName(base) })),
  );
  return [
    new x509.BasicConstraintsExtension(true, authoritiesBelow, true),
    new x509.KeyUsagesExtension(x509.KeyUsageFlags.keyCertSign | x509.KeyUsageFlags.cRLSign, true),
    new x509.Extension(
      id_ce_nameConstraints,
      true,
      AsnConvert.serialize(new NameConstraints({ permittedSubtrees })),
    ),
  ];
}

interface Signer {
  subject: string;
  publicKey: CryptoKey | x509.PublicKey;
  privateKey: CryptoKey;
}

async function sign(
  holder: Signer,
  signer: Signer,
  life: typeof AUTHORITY_LIFE,
  extensions: x509.Extension[],
) {
  const certificate = await x509.X509CertificateGenerator.create({
    ...life,
    subject: holder.subject,
    publicKey: holder.publicKey,
    issuer: signer.subject,
    signingKey: signer.privateKey,
    signingAlgorithm: ALGORITHM,
    extensions: [
      ...extensions,
      await x509.SubjectKeyIdentifierExtension.create(holder.publicKey),
      await x509.AuthorityKeyIdentifierExtension.create(signer.publicKey),
    ],
  });
  return `${certificate.toString('pem')}\n`;
}

const exportKey = async ({ privateKey }: Signer) =>
  x509.PemConverter.encode(await crypto.subtle.exportKey('pkcs8', privateKey), 'PRIVATE KEY');

/** Not every device enforces a root's name constraints, so the only key that is kept is an intermediate's with the same ones. */
export async function createAuthority(name: string): Promise<Identity> {
  const root = { subject: `O=Point Sale, CN=Point Sale authority for ${name}`, ...(await newKeys()) };
  const issuer = { subject: `O=Point Sale, CN=Point Sale issuer for ${name}`, ...(await newKeys()) };
  return {
    name,
    root: await sign(root, root, AUTHORITY_LIFE, authorityExtensions(name, 1)),
    issuer: await sign(issuer, root, AUTHORITY_LIFE, [...authorityExtensions(name, 0), forServersOnly()]),
    issuerKey: await exportKey(issuer),
  };
}

/** A chain and its key, as `node:tls` takes them. One address outside the constraints would void the whole of it. */
export async function issueCertificate(
  { name, issuer, issuerKey }: Identity,
  addresses: string[],
  now: number,
) {
  const { subject, publicKey } = new x509.X509Certificate(issuer);
  const keyBytes = x509.PemConverter.decodeFirst(issuerKey);
  const privateKey = await crypto.subtle.importKey('pkcs8', keyBytes, ALGORITHM, false, ['sign']);
  const server = { subject: `CN=${name}`, ...(await newKeys()) };
  const life = { notBefore: new Date(now - BACKDATING), notAfter: new Date(now + CERTIFICATE_LIFE) };
  const certificate = await sign(server, { subject, publicKey, privateKey }, life, [
    new x509.BasicConstraintsExtension(false, undefined, true),
    new x509.KeyUsagesExtension(x509.KeyUsageFlags.digitalSignature, true),
    forServersOnly(),
    new x509.SubjectAlternativeNameExtension([
      { type: 'dns', value: name },
      ...addresses.map((value) => ({ type: 'ip' as const, value })),
    ]),
  ]);
  return { cert: certificate + issuer, key: await exportKey(server) };
}

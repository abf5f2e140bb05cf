import { idText } from '../catalog/search';

/** The id of a tax that is first given this name. Letter case, accents, spaces and full stops make no difference. */
export const taxIdOf = (name: string) =>
  [...idText(name).replace(/[\s.\p{C}]/gu, '')].slice(0, 80).join('') || 'tax';

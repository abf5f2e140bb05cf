// A UUID as `~` and 22 digits of base 64. No id has a `~`, so any other value stays as it is.

const UUID = /^[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}$/;
const SHORT = /^~[A-Za-z\d+/]{21}[AQgw]$/;
const MOST_REMEMBERED = 20_000;

const hexOf = Array.from({ length: 256 }, (_, byte) => byte.toString(16).padStart(2, '0'));

/** Sales name the same stores, staff, rates and products over and over. */
function respelling(pattern: RegExp, respell: (id: string) => string) {
  const known = new Map<unknown, string>();
  return <Id extends string | null>(id: Id): Id => {
    let respelled = known.get(id);
    if (respelled !== undefined) return respelled as Id;
    if (typeof id !== 'string' || !pattern.test(id)) return id;
    if (known.size >= MOST_REMEMBERED) known.clear();
    known.set(id, (respelled = respell(id)));
    return respelled as Id;
  };
}

export const shortenUuid = respelling(UUID, (id) => {
  const bytes = (id.match(/\w\w/g) ?? []).map((pair) => parseInt(pair, 16));
  return `~${btoa(String.fromCharCode(...bytes)).slice(0, 22)}`;
});

export const lengthenUuid = respelling(SHORT, (id) => {
  const bytes = atob(`${id.slice(1)}==`);
  const parts: (string | undefined)[] = [];
  for (let place = 0; place < bytes.length; place++) {
    if (place >= 4 && place <= 10 && place % 2 === 0) parts.push('-');
    parts.push(hexOf[bytes.charCodeAt(place)]);
  }
  return parts.join('');
});

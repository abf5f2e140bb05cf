// A UUID as `~` and 22 digits of base 64. No id has a `~`, so any other id stays as it is.

const UUID = /^[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}$/;
const SHORT = /^~[A-Za-z\d+/]{21}[AQgw]$/;
const MOST_REMEMBERED = 20_000;

/** Sales name the same stores, staff, rates and products over and over. */
function respelling(pattern: RegExp, respell: (id: string) => string) {
  const known = new Map<string, string>();
  return (id: string) => {
    let respelled = known.get(id);
    if (respelled !== undefined) return respelled;
    if (!pattern.test(id)) return id;
    if (known.size >= MOST_REMEMBERED) known.clear();
    known.set(id, (respelled = respell(id)));
    return respelled;
  };
}

export const shortenUuid = respelling(UUID, (id) => {
  const bytes = (id.match(/\w\w/g) ?? []).map((pair) => parseInt(pair, 16));
  return `~${btoa(String.fromCharCode(...bytes)).slice(0, 22)}`;
});

export const lengthenUuid = respelling(SHORT, (id) => {
  const hex = [...atob(`${id.slice(1)}==`)].map((byte) => byte.charCodeAt(0).toString(16).padStart(2, '0'));
  return hex.map((pair, place) => ([4, 6, 8, 10].includes(place) ? `-${pair}` : pair)).join('');
});

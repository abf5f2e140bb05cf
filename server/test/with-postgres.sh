#!/usr/bin/env bash
# Runs a command with TEST_POSTGRES_URL naming a throwaway PostgreSQL cluster on loopback.
set -euo pipefail
cd "$(dirname "$0")/../.."

initdb=$(command -v initdb || find /usr/lib/postgresql -name initdb 2>/dev/null | sort -V | tail -n 1 || true)
if [ -z "$initdb" ]; then
  echo 'PostgreSQL is not installed. On Debian: apt-get install postgresql' >&2
  exit 1
fi
bin=$(dirname "$initdb")
npm run -s setup
dir=$(mktemp -d /tmp/point-sale-postgres.XXXXXX)

# PostgreSQL refuses to run as root.
as_owner=()
if [ "$(id -u)" = 0 ]; then as_owner=(runuser -u postgres --); fi
pg() { (cd "$dir" && "${as_owner[@]}" "$bin/$1" -D "$dir/data" "${@:2}" >/dev/null); }

clean_up() {
  pg pg_ctl stop -m immediate 2>/dev/null || true
  rm -rf "$dir"
}
trap clean_up EXIT
trap 'exit 130' INT TERM

password=$(node -p 'crypto.randomUUID()')
port=$(node -e 'const s = net.createServer().listen(0, "127.0.0.1", () => { console.log(`${s.address().port}`); s.close(); })')
echo "$password" >"$dir/password"
if [ "$(id -u)" = 0 ]; then chown -R postgres "$dir"; fi

pg initdb -U postgres --auth=scram-sha-256 --pwfile="$dir/password" --encoding=UTF8 --no-locale --no-sync
# The tests kill Point Sale, never the cluster, so its own fsync would only be waited for.
pg pg_ctl start --wait -l "$dir/log" -o "-h 127.0.0.1 -p $port -k $dir -c max_connections=300 -c fsync=off" || {
  cat "$dir/log" >&2
  exit 1
}

TEST_POSTGRES_URL="postgres://postgres:$password@127.0.0.1:$port/postgres" "$@"

#!/usr/bin/env bash
# Runs the server tests on a throwaway PostgreSQL on loopback. Arguments go to Vitest.
# As root, a missing PostgreSQL is installed from Debian's packages.
set -euo pipefail
cd "$(dirname "$0")/.."

find_postgres() {
  command -v initdb || find /usr/lib/postgresql -name initdb 2>/dev/null | sort -V | tail -1 || true
}

if [ -z "$(find_postgres)" ]; then
  if [ "$(id -u)" != 0 ]; then
    echo "Install PostgreSQL first, such as with: sudo apt-get install postgresql" >&2
    exit 1
  fi
  apt-get update -qq
  DEBIAN_FRONTEND=noninteractive apt-get install -y -qq postgresql >/dev/null
fi
bin=$(dirname "$(readlink -f "$(find_postgres)")")

folder=$(mktemp -d /tmp/club-scoreboard-postgres.XXXXXX)
port=$(node -e "const s = net.createServer().listen(0, '127.0.0.1', () => { console.log(String(s.address().port)); s.close(); })")
password=$(node -p 'crypto.randomUUID()')
echo "$password" >"$folder/password"

# PostgreSQL refuses to run as root.
as_owner="env -C $folder"
if [ "$(id -u)" = 0 ]; then
  chown -R postgres "$folder"
  as_owner="runuser -u postgres -- $as_owner"
fi
control="$as_owner $bin/pg_ctl --silent --wait -D $folder/data -l $folder/log"
trap '$control stop -m immediate || true; rm -rf "$folder"' EXIT

$as_owner "$bin/initdb" -D "$folder/data" -U test --pwfile "$folder/password" -A scram-sha-256 \
  -E UTF8 --locale C --no-sync >/dev/null
$control start -o "-h 127.0.0.1 -p $port -k $folder -c fsync=off -c max_connections=300"

export TEST_DATABASE_URL="postgres://test:$password@127.0.0.1:$port/postgres"
npx vitest run "${@:-server/}"
if [ $# = 0 ]; then
  # On its own, since a restart would fail any test that ran beside it.
  TEST_DATABASE_RESTART="$control restart -m fast" npx vitest run server/src/cluster.test.ts -t restart
fi

#!/usr/bin/env bash
# Installs the packed program, then the committed one from a git URL, each in an empty folder, and runs it.
set -euo pipefail
checkout=$(cd "$(dirname "$0")/.." && pwd)
scratch=$(mktemp -d)
trap 'kill $(jobs -p) 2>/dev/null || true; rm -rf "$scratch"' EXIT
export HOST=127.0.0.1 PORT=0 GETAROUND_URL=http://127.0.0.1:9/owner/v1
unset DATA_DIR DATABASE_URL

# Prints the status and body of a GET, or of a POST if given a body.
ask() {
  node -e 'const [url, body] = process.argv.slice(1);
    fetch(url, body && { method: "POST", body }).then(async (answer) => console.log(answer.status, await answer.text()))' "$@"
}

serve() {
  node_modules/.bin/fleet-manager >server.log &
  for _ in $(seq 300); do grep -qs 'running at' server.log && break || sleep 0.1; done
  url=$(grep -o 'http://\S*' server.log)
  rm server.log
}

check() {
  local account='{"email":"owner@example.test","password":"correct horse battery"}'
  cd "$(mktemp -d -p "$scratch")"
  echo '{}' >package.json
  npm install --prefer-offline --no-audit --no-fund --loglevel=error "$1"
  [[ $(npx --no -- fleet-manager --help) == *'backup FOLDER'* ]]

  serve
  [[ $(ask "$url/") == 200*'<div id="root"'* ]]
  [[ $(ask "$url/auth/signup" "$account") == 201* ]]
  npx --no -- fleet-manager backup saved
  kill $! && wait $!

  DATA_DIR=restored npx --no -- fleet-manager restore saved
  DATA_DIR=restored serve
  [[ $(ask "$url/auth/login" "$account") == 200* ]]
  kill $! && wait $!
  echo "Installed and ran $1"
}

(cd "$checkout" && npm pack --loglevel=error --pack-destination "$scratch" >/dev/null)
check "$(echo "$scratch"/fleet-manager-*.tgz)"
check "git+file://$checkout"

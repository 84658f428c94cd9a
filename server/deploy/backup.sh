#!/bin/sh
# Usage: backup.sh DATABASE OUTPUT_DIRECTORY
# Writes today's dump, and deletes dumps that are 30 days old so that erased data expires.
set -eu
umask 077

database=${1:?DATABASE is required}
output_directory=${2:?OUTPUT_DIRECTORY is required}
output_path="iscrivo-$(date +%F).dump"

# find fails in a working directory that this user cannot read, such as /root.
cd "$output_directory"

# Expiry comes first, so that a failing dump does not extend the retention period.
find . -name 'iscrivo-*.dump*' -daystart -mtime +29 -delete
pg_dump --format=custom --file="$output_path.partial" "$database"
mv "$output_path.partial" "$output_path"

#!/usr/bin/env bash
# Lints the alarm module's Kotlin, and tests its scheduling logic on the JVM. Needs kotlinc and ktlint on PATH.
set -euo pipefail
cd "$(dirname "$0")/../apps/mobile/modules/alarms"

ktlint "android/src/**/*.kt"

output_directory=$(mktemp -d)
trap 'rm -rf "$output_directory"' EXIT

kotlinc -Werror -d "$output_directory" android/src/main/java/app/mantel/alarms/schedule android/src/jvmTest
kotlin -classpath "$output_directory" app.mantel.alarms.schedule.ScheduleTestKt

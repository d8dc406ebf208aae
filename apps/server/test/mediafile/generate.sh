#!/usr/bin/env bash
# Regenerates files/. Needs ffmpeg 5.
set -euo pipefail
cd "$(dirname "$0")/files"

run_ffmpeg() { ffmpeg -loglevel error -y "$@"; }
encode_video() { run_ffmpeg -f lavfi -i "color=teal:size=64x48:rate=1:duration=$1" -c:v libx264 "${@:2}"; }
encode_voice() { run_ffmpeg -f lavfi -i anullsrc=sample_rate=8000:channel_layout=mono -t "$1" -c:a aac "${@:2}"; }

run_ffmpeg -f lavfi -i color=teal:size=64x48 -frames:v 1 photo.jpg
run_ffmpeg -f lavfi -i color=teal:size=64x48:rate=1 -f lavfi -i anullsrc=sample_rate=8000:channel_layout=mono -t 3 video.mp4
encode_video 61 video-61s.mp4
encode_video 62 video-62s.mp4
encode_video 62 -movflags frag_keyframe+empty_moov fragmented.mp4
run_ffmpeg -i video.mp4 -c copy -metadata:s:v rotate=90 portrait.mov
run_ffmpeg -i video.mp4 -c copy -metadata location=+48.8577+002.2950/ located.mov
encode_voice 3 voice.m4a
encode_voice 300 -brand mp42 voice-300s.mp4
encode_voice 302 voice-302s.m4a

id: jighead_minnow
name: Jighead minnow
category: swimbait
summary: >-
  A slim plastic on a light head, shaken above bass that suspend in open water.
appeal: >-
  A jighead minnow hovers just above suspended bass, where bottom baits pass underneath them.
aliases:
  - damiki rig
  - damiki
  - jig head minnow
  - minnow
  - mid strolling
  - mid-strolling
  - strolling
  - hover rig
  - hover strolling
  - moping
  - freeloader
  - sakamata shad
  - mooch minnow
  - jerk shadz

waterColumn: middle
pace: slow
depthFt: { min: 8, max: 45 }
waterTempC: { min: -6, idealMin: 2, idealMax: 24, max: 36 }
traits: [exposed_hooks]
ratings:
  seasons: { winter: 9, pre_spawn: 7.5, spawn: 3, post_spawn: 6.5, summer: 7, fall: 7.5 }
  clarities: { clear: 10, stained: 6.5, muddy: 1 }
  smallmouth: 9
techniques:
  - name: Shaking over fish
    structures:
      creek_channels: 9.5
      humps: 9
      points: 9
      standing_timber: 9.5
      bluffs: 8.5
      bridges: 8.5
      ledges: 7.5
      brush_piles: 7.5
      rock: 7
      flats: 7

sizes: { shallow: 4 in on 1/8 oz, middle: 4 in on 3/16 oz, deep: 4 in on 3/8 oz }
signatureColor: Natural shad
colors:
  clear: { bright: Ghost minnow, low: Natural shad }
  stained: { bright: Natural shad, low: Pearl white }
  muddy: { bright: Chartreuse shad, low: Pearl white }
gear:
  rod: 6 ft 10 in, medium-light
  reel: Spinning, 2500
  line: 10 lb braid, 8 lb leader

retrieves:
  - id: jighead_minnow_mid_stroll
    name: Mid-stroll
    description: >-
      Count it down to just over the fish, hold the rod at eleven o’clock and shake slack lightly
      while reeling slowly, so the body rolls and stays level. For any bass off the bottom.
    diagram: { motion: shake, waterColumn: middle, cover: open }
    pace: medium

  - id: jighead_minnow_hang_it_still
    name: Hang it still
    description: >-
      Lower it under the boat, stop an arm’s length above the marks and hold the rod level and
      quiet. Your pulse is action enough. Use it over deep bait in the coldest water.
    diagram: { motion: vertical, waterColumn: middle, cover: open }
    pace: slow
    cues: [cold_water, deep]

  - id: jighead_minnow_keep_away
    name: Keep-away
    description: >-
      When a bass starts up toward it, reel faster and raise the tip so the minnow climbs away.
      Never let it drop back. Warm-water fish bite when they think it is escaping.
    diagram: { motion: lift_and_fall, waterColumn: middle, cover: open }
    pace: fast
    cues: [warm_water]

  - id: jighead_minnow_tight_line_swing
    name: Tight-line swing
    description: >-
      Cast at the steep face, close the bail and quiver the high rod tip as the bait arcs back to
      you. It sweeps every depth beside a wall when you cannot see the fish.
    diagram: { motion: pendulum, waterColumn: middle, cover: rock }
    pace: slow
    structures: [bluffs, bridges, rock]

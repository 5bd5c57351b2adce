id: jigging_spoon
name: Jigging spoon
category: metal
summary: >-
  A slab of metal that drops straight to deep bass gathered under bait.
appeal: >-
  A jigging spoon gets to a deep school in seconds and flashes like a shad falling out of the ball.
aliases:
  - spoon
  - jig spoon
  - slab
  - slab spoon
  - hopkins
  - hopkins spoon
  - kastmaster
  - cc spoon
  - flex-it
  - war eagle spoon
  - ice jig
  - jigging rap

waterColumn: bottom
pace: slow
depthFt: { min: 15, max: 55 }
waterTempC: { min: -6, idealMin: 3, idealMax: 13, max: 38 }
traits: [exposed_hooks]
ratings:
  seasons: { winter: 8.5, pre_spawn: 4, spawn: 0.5, post_spawn: 2.5, summer: 5.5, fall: 7.5 }
  clarities: { clear: 10, stained: 7.5, muddy: 2 }
  smallmouth: 7
techniques:
  - name: Vertical jigging
    structures:
      creek_channels: 10
      humps: 9
      standing_timber: 9
      points: 8.5
      ledges: 8.5
      bluffs: 8.5
      bridges: 8.5
      docks: 7

sizes: { shallow: 1/2 oz, middle: 1/2 oz, deep: 3/4 oz }
signatureColor: Gold
colors:
  clear: { bright: Chrome, low: White }
  stained: { bright: Gold, low: White }
  muddy: { bright: Chartreuse and white, low: Gold }
gear:
  rod: 6 ft 10 in, medium-heavy
  reel: Baitcaster, 7.1:1
  line: 15 lb fluorocarbon

retrieves:
  - id: jigging_spoon_snap_and_chase
    name: Snap and chase
    description: >-
      From just off the bottom, pop the rod from eight to ten o’clock and lower it as fast as the
      spoon falls. Set if the line stops early. Use it once the graph shows bass under bait.
    diagram: { motion: vertical, waterColumn: bottom, cover: open }
    pace: medium

  - id: jigging_spoon_hold_and_shiver
    name: Hold and shiver
    description: >-
      Suspend it at the level of the fish, rod flat, and let it untwist for five seconds before one
      small jiggle. For winter bass that back away from a jumping spoon.
    diagram: { motion: shake, waterColumn: bottom, cover: open }
    pace: slow
    cues: [cold_water]

  - id: jigging_spoon_drop_the_shaft
    name: Drop the shaft
    description: >-
      Thumb it down beside the upright, stopping every rod length for two short hops. If it hangs,
      shake slack and its weight will free it. It finds the level of suspended bass.
    diagram: { motion: vertical, waterColumn: middle, cover: wood }
    pace: medium
    structures: [standing_timber, docks, bridges]

  - id: jigging_spoon_cast_and_rip
    name: Cast and rip
    description: >-
      Throw it past breaking fish, count to five, then sweep the rod overhead and let it tumble, all
      the way back. For warm-water schools that surface and sound quickly.
    diagram: { motion: rip_and_fall, waterColumn: middle, cover: open }
    pace: fast
    cues: [warm_water]

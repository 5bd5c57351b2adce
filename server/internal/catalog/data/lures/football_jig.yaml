id: football_jig
name: Football jig
category: jig
summary: >-
  A wide head that wobbles over rock and shell without tipping, like a crawfish on the move.
appeal: >-
  The wide head keeps a crawfish shape on hard bottom, where the better fish feed.
aliases:
  - football
  - football head
  - football head jig
  - footballhead
  - dragging jig
  - mop jig
  - hula grub
  - wobble head
  - swing head
  - biffle bug

waterColumn: bottom
pace: slow
depthFt: { min: 9, max: 40 }
waterTempC: { min: -6, idealMin: 7, idealMax: 29, max: 42 }
ratings:
  seasons: { winter: 8.5, pre_spawn: 7.5, spawn: 3, post_spawn: 8.5, summer: 9, fall: 8 }
  clarities: { clear: 9, stained: 10, muddy: 5.5 }
  smallmouth: 7
techniques:
  - name: Dragging bottom
    structures:
      rock: 10
      points: 9.5
      ledges: 10
      humps: 9.5
      creek_channels: 8
      flats: 5
      riprap: 6
      bridges: 6
  - name: Hopping bottom
    structures: { bluffs: 8.5, brush_piles: 7, standing_timber: 7 }

sizes: { shallow: 3/8 oz, middle: 1/2 oz, deep: 3/4 oz }
signatureColor: Brown and orange
colors:
  clear: { bright: Green pumpkin, low: Peanut butter and jelly }
  stained: { bright: Peanut butter and jelly, low: Brown and orange }
  muddy: { bright: Black and blue, low: Black and blue }
trailers: { coldWater: 3 in compact craw, warmWater: 4 in twin-tail grub }
gear:
  rod: 7 ft 3 in, heavy
  reel: Baitcaster, 7.1:1
  line: 15 lb fluorocarbon

retrieves:
  - id: football_jig_sweep_and_drag
    name: Sweep and drag
    description: >-
      Cast long, wait for bottom and sweep the rod sideways at waist height for three seconds. Reel
      up the slack and repeat, slowing where it turns rough. The way to find the hard spot on any
      offshore structure.
    diagram: { motion: drag, waterColumn: bottom, cover: rock }
    pace: medium

  - id: football_jig_stroke_it
    name: Stroke it
    description: >-
      From slack line, snap the rod from nine to twelve o’clock so the jig leaps head high, then
      watch the line as it falls. Use it on a warm-water school that has stopped biting a dragged
      bait.
    diagram: { motion: rip_and_fall, waterColumn: bottom, cover: open }
    pace: fast
    structures: [ledges, humps, points]
    cues: [warm_water]

  - id: football_jig_rock_the_head
    name: Rock the head
    description: >-
      When the head lodges on a stone, hold the rod at ten o’clock and tighten and relax four times
      so the claws tip up and down. Then nudge it over. For bass that follow but will not pick it
      up.
    diagram: { motion: shake, waterColumn: bottom, cover: rock }
    pace: slow
    structures: [rock, riprap, points, humps]

  - id: football_jig_stair_step_down
    name: Stair-step down
    description: >-
      Cast to the top of the break, lift the tip just enough to pull the jig off each shelf, and
      feed line so it falls straight. Rest two seconds per step. On steep drops, note which step the
      bite came from.
    diagram: { motion: hop, waterColumn: bottom, cover: rock }
    pace: medium
    structures: [bluffs, ledges, creek_channels]

  - id: football_jig_reel_crawl
    name: Reel crawl
    description: >-
      Point the rod at the jig and move it with the reel alone, a quarter turn each second, so it
      never leaves bottom. Cold crawfish do not hop, and cold bass will not rise for one.
    diagram: { motion: steady, waterColumn: bottom, cover: rock }
    pace: slow
    cues: [cold_water]

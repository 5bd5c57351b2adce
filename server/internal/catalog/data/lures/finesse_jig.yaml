id: finesse_jig
name: Finesse jig
category: jig
summary: >-
  A small, short-skirted jig for rock and docks when the water is cold, clear or heavily fished.
appeal: >-
  A compact crawfish is an easy mouthful for bass that will not run anything down.
aliases:
  - ball head jig
  - spider jig
  - micro jig
  - small jig
  - compact jig
  - bitsy bug
  - eakins jig
  - baby jig
  - mini jig

waterColumn: bottom
pace: slow
depthFt: { min: 3, max: 25 }
waterTempC: { min: -6, idealMin: 4, idealMax: 20, max: 40 }
ratings:
  seasons: { winter: 9, pre_spawn: 8.5, spawn: 6.5, post_spawn: 6, summer: 6, fall: 7.5 }
  clarities: { clear: 10, stained: 8, muddy: 3.5 }
  smallmouth: 7.5
techniques:
  - name: Hopping bottom
    structures:
      rock: 10
      bluffs: 10
      riprap: 8.5
      points: 8
      creek_channels: 8
      brush_piles: 8
      laydowns: 7.5
      standing_timber: 7
      ledges: 6
      humps: 6.5
      bridges: 7
  - name: Skipping docks
    structures: { docks: 8.5 }

sizes: { shallow: 1/4 oz, middle: 5/16 oz, deep: 3/8 oz }
signatureColor: Peanut butter and jelly
colors:
  clear: { bright: Green pumpkin, low: Peanut butter and jelly }
  stained: { bright: Brown and orange, low: Black and blue }
  muddy: { bright: Black and blue, low: Black }
trailers: { coldWater: 2.5 in chunk, warmWater: 3 in craw }
gear:
  rod: 7 ft, medium-heavy
  reel: Baitcaster, 7.1:1
  line: 12 lb fluorocarbon

retrieves:
  - id: finesse_jig_drag_and_hop
    name: Drag and hop
    description: >-
      With the rod at ten o’clock, pull it along for two seconds, give one small flick and let it
      rest for three. A good first cadence on any firm bank, because it shows both a crawling and a
      startled crawfish.
    diagram: { motion: hop, waterColumn: bottom, cover: rock }
    pace: medium

  - id: finesse_jig_swing_down_the_wall
    name: Swing down the wall
    description: >-
      Cast tight to the face, close the reel and hold the tip high so the jig arcs down beside it.
      Lower the rod after each tick. It reaches bass that hang off steep rock between the shelves.
    diagram: { motion: pendulum, waterColumn: middle, cover: rock }
    pace: medium
    structures: [bluffs, bridges]

  - id: finesse_jig_count_the_rocks
    name: Count the rocks
    description: >-
      Keep the tip low and inch it so slowly that you feel each stone, stopping five seconds after
      every one. Set on any mushy weight. Made for the coldest weeks, above all on sunny afternoons.
    diagram: { motion: drag, waterColumn: bottom, cover: rock }
    pace: slow
    cues: [cold_water]

  - id: finesse_jig_post_to_post
    name: Post to post
    description: >-
      Pitch past a post, steer the line against it with the tip level, and let the jig slide down.
      Shake once and go to the next. Use it behind anglers who have already shown the dock a
      full-size jig.
    diagram: { motion: pitch, waterColumn: bottom, cover: dock }
    pace: medium
    structures: [docks]

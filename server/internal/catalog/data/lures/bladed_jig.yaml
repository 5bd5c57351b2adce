id: bladed_jig
name: Bladed jig
category: bladed
summary: >-
  A jig with a flat blade that thumps and hunts. The standard search bait over submerged grass.
appeal: >-
  A bladed jig’s hard vibration covers water fast and draws reaction strikes from big fish.
aliases:
  - chatterbait
  - chatter bait
  - chatter
  - vibrating jig
  - jackhammer
  - jack hammer
  - thunder cricket
  - blade jig
  - bladed swim jig
  - z-man chatterbait
  - slobberknocker
  - mini max

waterColumn: shallow
pace: fast
depthFt: { min: 1, max: 10 }
waterTempC: { min: 5, idealMin: 10.5, idealMax: 26, max: 38 }
traits: [wind_favored]
ratings:
  seasons: { winter: 5.5, pre_spawn: 10, spawn: 8, post_spawn: 9, summer: 7, fall: 8.5 }
  clarities: { clear: 6.5, stained: 10, muddy: 9 }
  smallmouth: 5.5
techniques:
  - name: Ripping grass
    structures: { grass: 10 }
  - name: Swimming through cover
    structures: { lily_pads: 7, laydowns: 7, standing_timber: 7.5, brush_piles: 6, docks: 8 }
  - name: Covering water
    structures: { flats: 8.5, riprap: 7, points: 6.5, creek_channels: 7, rock: 5.5, bridges: 5 }

sizes: { shallow: 3/8 oz, middle: 1/2 oz, deep: 3/4 oz }
signatureColor: Fire craw
colors:
  clear: { bright: Green pumpkin, low: Natural shad }
  stained: { bright: Green pumpkin, low: Chartreuse and white, preSpawn: Fire craw }
  muddy: { bright: Black and blue, low: Black and blue, preSpawn: Fire craw }
trailers: { coldWater: 4 in straight-tail minnow, warmWater: 4.5 in paddle tail }
gear:
  rod: 7 ft 3 in, medium-heavy
  reel: Baitcaster, 7.1:1
  line: 17 lb fluorocarbon

retrieves:
  - id: bladed_jig_steady_thump
    name: Steady thump
    description: >-
      Point the rod just off the line and wind only fast enough to feel every beat, adding one quick
      half turn every few seconds to make it dart. Use it to search new water. If the blade stops,
      set the hook.
    diagram: { motion: steady, waterColumn: shallow, cover: open }
    pace: medium

  - id: bladed_jig_rip_and_fall
    name: Rip and fall
    description: >-
      With the rod at ten o’clock, reel until it ticks the grass, snap it free, then let it fall for
      a count of one. The first choice wherever grass stops short of the surface.
    diagram: { motion: rip_and_fall, waterColumn: shallow, cover: grass }
    pace: medium
    structures: [grass]

  - id: bladed_jig_bottom_crawl
    name: Bottom crawl
    description: >-
      Let it sink, hold the tip near the water and turn the handle so slowly that the blade barely
      kicks. Touch bottom every five turns. For cold bass that will eat a moving bait but not chase
      one.
    diagram: { motion: steady, waterColumn: bottom, cover: open }
    pace: slow
    cues: [cold_water]

  - id: bladed_jig_skip_and_swim
    name: Skip and swim
    description: >-
      Skip it in sidearm, give a sharp pull to start the blade and bring it out past the posts with
      the tip down. It shows dock fish a fast bait where they usually see slow ones.
    diagram: { motion: skip, waterColumn: shallow, cover: dock }
    pace: fast
    structures: [docks]

  - id: bladed_jig_lift_and_flutter
    name: Lift and flutter
    description: >-
      Raise the rod from nine to eleven o’clock until it shudders, then follow it down on a barely
      tight line. Try it along the first drop when warm-water bass slide off the flat.
    diagram: { motion: lift_and_fall, waterColumn: middle, cover: open }
    pace: slow
    structures: [points, creek_channels, flats]
    cues: [warm_water]

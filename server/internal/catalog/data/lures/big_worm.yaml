id: big_worm
name: Big worm
category: soft_plastic
summary: >-
  A long ribbon-tail or straight worm for big bass on offshore cover in warm water.
appeal: >-
  A long, slow worm offers warm-water bass a big meal for very little effort.
aliases:
  - 10 inch worm
  - 10in worm
  - ten inch worm
  - ribbon tail
  - ribbontail
  - ribbon tail worm
  - ol monster
  - ole monster
  - old monster
  - magnum worm
  - mag worm
  - power worm
  - magnum trick worm
  - bull worm

waterColumn: bottom
pace: slow
depthFt: { min: 5, max: 28 }
waterTempC: { min: 15, idealMin: 23, idealMax: 34, max: 44 }
ratings:
  seasons: { winter: 1, pre_spawn: 2, spawn: 3, post_spawn: 9, summer: 10, fall: 6 }
  clarities: { clear: 7.5, stained: 10, muddy: 6.5 }
  smallmouth: 2.5
techniques:
  - name: Dragging bottom
    structures: { ledges: 9, humps: 9, points: 8.5, creek_channels: 8.5, flats: 6, bridges: 5.5 }
  - name: Crawling through cover
    structures: { brush_piles: 10, standing_timber: 9.5, grass: 8.5, laydowns: 7, docks: 6 }

sizes: { shallow: 10 in on 1/4 oz, middle: 10 in on 3/8 oz, deep: 10 in on 1/2 oz }
signatureColor: Plum
colors:
  clear: { bright: Watermelon red, low: Green pumpkin }
  stained: { bright: Plum, low: Red bug }
  muddy: { bright: Junebug, low: Black and blue }
gear:
  rod: 7 ft 4 in, heavy
  reel: Baitcaster, 7.1:1
  line: 17 lb fluorocarbon

retrieves:
  - id: big_worm_long_pull
    name: Long pull
    description: >-
      Take four seconds to draw the rod from nine to eleven o’clock, then let the tail settle for
      three. Give a biting fish a moment to get it all. The summer standby for bass resting on
      structure.
    diagram: { motion: drag, waterColumn: bottom, cover: open }
    pace: slow

  - id: big_worm_saw_through_brush
    name: Saw through brush
    description: >-
      Cast beyond the cover and, with the rod high, ease the worm up each branch until it tips over.
      Drop slack at once so it falls inside. Best when the sun puts bass deep in the wood.
    diagram: { motion: lift_and_fall, waterColumn: bottom, cover: wood }
    pace: slow
    structures: [brush_piles, standing_timber, laydowns]

  - id: big_worm_double_hop
    name: Double hop
    description: >-
      Pop the tip twice in quick succession so the worm climbs and the tail ripples all the way
      down. Use it behind a crankbait, while the school is still stirred up.
    diagram: { motion: hop, waterColumn: bottom, cover: rock }
    pace: fast
    structures: [ledges, humps, points]

  - id: big_worm_glide_the_edge
    name: Glide the edge
    description: >-
      Cast along the weed line, lift to eleven o’clock and hold there as the worm swims forward to
      the bottom. Rest and repeat. For bass cruising the base of summer grass.
    diagram: { motion: pendulum, waterColumn: bottom, cover: grass }
    pace: medium
    structures: [grass]

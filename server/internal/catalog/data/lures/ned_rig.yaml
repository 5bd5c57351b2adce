id: ned_rig
name: Ned rig
category: finesse
summary: >-
  A stub of buoyant plastic on a light mushroom head. It gets bites when little else does.
appeal: >-
  A Ned rig is so small and unthreatening that bass eat it even when they are not feeding.
aliases:
  - ned
  - nedrig
  - trd
  - finesse trd
  - z-man trd
  - ned worm
  - ned head
  - midwest finesse
  - mushroom head
  - ticklerz

waterColumn: bottom
pace: slow
depthFt: { min: 2, max: 30 }
waterTempC: { min: -6, idealMin: 3, idealMax: 26, max: 38 }
traits: [exposed_hooks, wind_sensitive]
ratings:
  seasons: { winter: 8, pre_spawn: 8, spawn: 9, post_spawn: 8, summer: 7, fall: 7.5 }
  clarities: { clear: 10, stained: 7, muddy: 2 }
  smallmouth: 10
techniques:
  - name: Dragging bottom
    structures:
      rock: 10
      flats: 8.5
      points: 8.5
      humps: 8.5
      riprap: 7.5
      bluffs: 7.5
      docks: 7
      ledges: 6.5
      creek_channels: 6.5
      bridges: 7
      grass: 6

sizes: { shallow: 1/10 oz, middle: 1/6 oz, deep: 1/4 oz }
signatureColor: Green pumpkin
colors:
  clear: { bright: Green pumpkin, low: Peanut butter and jelly }
  stained: { bright: Green pumpkin, low: Junebug }
  muddy: { bright: Black and blue, low: Black and chartreuse }
gear:
  rod: 6 ft 10 in, medium-light
  reel: Spinning, 2500
  line: 10 lb braid, 8 lb leader

retrieves:
  - id: ned_rig_drag_and_stand
    name: Drag and stand
    description: >-
      Slide it a forearm’s length with the rod at ten o’clock, then give slack for four seconds so
      the tail stands up. Reel into any weight. The surest way to get a bite on clean, hard bottom.
    diagram: { motion: drag, waterColumn: bottom, cover: rock }
    pace: slow

  - id: ned_rig_swim_and_glide
    name: Swim and glide
    description: >-
      Hold the tip high, reel two slow turns and let it coast until it almost lands, over and over.
      It covers a flat, and stays out of snags, when bass will move a little.
    diagram: { motion: pendulum, waterColumn: middle, cover: open }
    pace: fast
    cues: [warm_water]

  - id: ned_rig_hop_and_quiver
    name: Hop and quiver
    description: >-
      Flick the raised tip once, let the bait spiral down and shiver it for a second where it lands.
      Use it on broken rock, where dragging would wedge the head.
    diagram: { motion: hop, waterColumn: bottom, cover: rock }
    pace: medium
    structures: [rock, riprap, points, humps]

  - id: ned_rig_park_it
    name: Park it
    description: >-
      Put it beside a boulder or a light spot, lower the rod and leave it for twenty seconds while
      the water sways it. For bass on beds, or too cold to follow anything.
    diagram: { motion: dead_stick, waterColumn: bottom, cover: open }
    pace: slow
    seasons: [spawn, winter]

id: walking_topwater
name: Walking topwater
category: topwater
summary: >-
  A cigar-shaped plug that zigzags on top and calls bass from a long way off.
appeal: >-
  The side-to-side walk looks like a fleeing baitfish and pulls bass up from a distance.
aliases:
  - topwater
  - top water
  - spook
  - zara spook
  - super spook
  - spook jr
  - walking bait
  - walker
  - walk the dog
  - sammy
  - gunfish
  - sexy dawg
  - pencil popper
  - pencil
  - shower blows
  - cane walker
  - vixen

waterColumn: surface
pace: medium
depthFt: { min: 0, max: 0 }
waterTempC: { min: 13, idealMin: 17.5, idealMax: 28, max: 38 }
traits: [exposed_hooks, draws_fish_up, sun_tolerant]
ratings:
  seasons: { winter: 0, pre_spawn: 2, spawn: 5.5, post_spawn: 10, summer: 8.5, fall: 10 }
  clarities: { clear: 10, stained: 7.5, muddy: 2.5 }
  smallmouth: 8
techniques:
  - name: Walking the surface
    structures:
      points: 10
      humps: 9
      flats: 9
      brush_piles: 8
      rock: 7.5
      grass: 7.5
      standing_timber: 7.5
      bluffs: 7
      riprap: 7
      docks: 6.5
      creek_channels: 7.5
      bridges: 6.5
      laydowns: 5.5

sizes: { shallow: 4 in, middle: 4.5 in, deep: 5 in }
signatureColor: Bone
colors:
  clear: { bright: Chrome, low: Bone }
  stained: { bright: Chrome and black, low: Bone }
  muddy: { bright: White, low: Black }
gear:
  rod: 7 ft, medium
  reel: Baitcaster, 7.3:1
  line: 30 lb braid, 15 lb mono leader

retrieves:
  - id: walking_topwater_walk_the_dog
    name: Walk the dog
    description: >-
      Point the tip at the water and tap slack line twice a second, with half a reel turn per tap.
      Keep the beat through a missed strike. The standard whenever bass are looking up.
    diagram: { motion: walk, waterColumn: surface, cover: open }
    pace: medium

  - id: walking_topwater_panic_run
    name: Panic run
    description: >-
      Raise the rod to ten o’clock and double the tempo so the plug skips and throws spray. Never
      let it stop. In clear water, schooling bass chase harder when the bait seems to be escaping.
    diagram: { motion: burn, waterColumn: surface, cover: open }
    pace: fast
    cues: [clear]

  - id: walking_topwater_walk_and_wait
    name: Walk and wait
    description: >-
      Walk it up to the cover with the tip low, rest it for four seconds, then give one nod. It
      gives a bass holding underneath the time to make up its mind.
    diagram: { motion: twitch_and_pause, waterColumn: surface, cover: wood }
    pace: slow
    structures: [brush_piles, standing_timber, docks, laydowns]

  - id: walking_topwater_wide_glide
    name: Wide glide
    description: >-
      Make one long downward stroke a second and throw slack back after each, so the plug slides far
      to the side. On slick water the lazy swing gets more bites than splash.
    diagram: { motion: glide, waterColumn: surface, cover: open }
    pace: slow
    cues: [calm]

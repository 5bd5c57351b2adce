id: buzzbait
name: Buzzbait
category: topwater
summary: >-
  A squeaking surface blade that covers shallow water quickly and draws big strikes.
appeal: >-
  A buzzbait churns over shallow cover quickly and calls up the most aggressive fish on the bank.
aliases:
  - buzz bait
  - buzzer
  - buzz
  - buzz toad
  - toad buzzbait
  - clacker
  - lunker lure
  - double buzz

waterColumn: surface
pace: fast
depthFt: { min: 0, max: 0 }
waterTempC: { min: 13, idealMin: 18, idealMax: 28, max: 38 }
ratings:
  seasons: { winter: 0, pre_spawn: 3, spawn: 5.5, post_spawn: 8, summer: 7.5, fall: 9 }
  clarities: { clear: 7.5, stained: 10, muddy: 8 }
  smallmouth: 4.5
techniques:
  - name: Buzzing the surface
    structures:
      laydowns: 9.5
      grass: 9
      flats: 8.5
      docks: 8
      lily_pads: 7
      riprap: 8
      standing_timber: 8
      brush_piles: 7.5
      creek_channels: 8
      rock: 7
      points: 6.5

sizes: { shallow: 3/8 oz, middle: 1/2 oz, deep: 1/2 oz }
signatureColor: Black
colors:
  clear: { bright: Natural shad, low: White }
  stained: { bright: White, low: Black }
  muddy: { bright: Chartreuse and white, low: Black }
trailers: { coldWater: 3.5 in paddle tail, warmWater: 4 in toad }
gear:
  rod: 7 ft 2 in, medium-heavy
  reel: Baitcaster, 7.5:1
  line: 40 lb braid

retrieves:
  - id: buzzbait_slow_gurgle
    name: Slow gurgle
    description: >-
      Engage the reel before it lands, hold the rod at eleven o’clock and wind as slowly as will
      keep it on top. Wait to feel the fish before setting. The standard speed at dawn, at dusk and
      under cloud.
    diagram: { motion: steady, waterColumn: surface, cover: open }
    pace: slow

  - id: buzzbait_bank_burner
    name: Bank burner
    description: >-
      Parallel the bank and wind fast with the tip at nine o’clock, one cast to each stretch. Use it
      when bass are scattered and chasing bait in warm shallows.
    diagram: { motion: burn, waterColumn: surface, cover: open }
    pace: fast
    cues: [warm_water]

  - id: buzzbait_clip_the_cover
    name: Clip the cover
    description: >-
      Swing the raised rod from side to side to steer the blade into logs and posts, never slowing
      the reel. The break in rhythm fires bass that are lying in ambush.
    diagram: { motion: deflect, waterColumn: surface, cover: wood }
    pace: medium
    structures: [laydowns, standing_timber, brush_piles, docks]

  - id: buzzbait_sputter_the_lanes
    name: Sputter the lanes
    description: >-
      Run it down open lanes with the tip high, and pop the rod every four turns so it spits and
      surges. For bass that wake behind it in sparse vegetation.
    diagram: { motion: stop_and_go, waterColumn: surface, cover: grass }
    pace: medium
    structures: [grass, lily_pads]

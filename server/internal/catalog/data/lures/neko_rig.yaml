id: neko_rig
name: Neko rig
category: finesse
summary: >-
  A wacky-hooked worm with a nail weight in its nose, so it pecks along the bottom.
appeal: >-
  A Neko rig stands on its nose and pecks like a feeding baitfish, a look that pressured bass still trust.
aliases:
  - neko
  - neko worm
  - nail weight rig
  - nail rig
  - weighted wacky
  - weighted wacky rig
  - flick shake
  - chicken rig

waterColumn: bottom
pace: slow
depthFt: { min: 3, max: 28 }
waterTempC: { min: 5, idealMin: 12, idealMax: 30, max: 40 }
traits: [wind_sensitive]
ratings:
  seasons: { winter: 5, pre_spawn: 7, spawn: 8.5, post_spawn: 8.5, summer: 8, fall: 6.5 }
  clarities: { clear: 10, stained: 7.5, muddy: 2 }
  smallmouth: 7
techniques:
  - name: Shaking on bottom
    structures:
      brush_piles: 9
      points: 8
      rock: 8
      bluffs: 8
      bridges: 8
      flats: 7.5
      humps: 7.5
      ledges: 7
      standing_timber: 7
      laydowns: 7
      grass: 7
      riprap: 7
      creek_channels: 6.5
  - name: Skipping docks
    structures: { docks: 9.5 }

sizes: { shallow: 6 in on 1/32 oz, middle: 6 in on 1/16 oz, deep: 6 in on 1/8 oz }
signatureColor: Red bug
colors:
  clear: { bright: Watermelon red, low: Green pumpkin }
  stained: { bright: Green pumpkin, low: Red bug }
  muddy: { bright: Junebug, low: Black and blue }
gear:
  rod: 7 ft, medium
  reel: Spinning, 2500
  line: 10 lb braid, 8 lb leader

retrieves:
  - id: neko_rig_peck_along
    name: Peck along
    description: >-
      With the rod at eleven o’clock, bounce slack three times so the nose taps bottom, then rest
      two seconds. It should advance only a little. For bass that have seen too many shaky heads.
    diagram: { motion: hop, waterColumn: bottom, cover: open }
    pace: medium

  - id: neko_rig_flex_beside_cover
    name: Flex beside cover
    description: >-
      Land it at the near edge of the wood and pulse the high tip for eight seconds without lifting
      the weight. It coaxes bass out of cover that would snag an open hook.
    diagram: { motion: shake, waterColumn: bottom, cover: wood }
    pace: slow
    structures: [brush_piles, standing_timber, laydowns]

  - id: neko_rig_plumb_the_posts
    name: Plumb the posts
    description: >-
      Pitch against the upright and strip line so it dives straight down. Shake twice with the rod
      level, then reel in. Use it where bass sit too deep for a weightless worm.
    diagram: { motion: pitch, waterColumn: bottom, cover: dock }
    pace: medium
    structures: [docks, bridges]

  - id: neko_rig_tumble_the_slope
    name: Tumble the slope
    description: >-
      Lift the tip a hand’s width, then lower it and let the worm glide to the next ledge. Wait
      three seconds each time. For steep, clear banks on calm days.
    diagram: { motion: lift_and_fall, waterColumn: bottom, cover: rock }
    pace: slow
    structures: [bluffs, points, rock]

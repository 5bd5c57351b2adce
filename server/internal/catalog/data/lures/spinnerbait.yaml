id: spinnerbait
name: Spinnerbait
category: bladed
summary: >-
  Flash and thump on a wire frame that comes through wood. At its best in wind and colored water.
appeal: >-
  The blades flash and thump like a knot of baitfish, and the wire frame rarely hangs up.
aliases:
  - spinner bait
  - spinner
  - double willow
  - tandem spinnerbait
  - colorado spinnerbait
  - willow leaf
  - war eagle
  - booyah blade
  - safety pin
  - inline spinner
  - rooster tail

waterColumn: shallow
pace: fast
depthFt: { min: 1, max: 12 }
waterTempC: { min: 4, idealMin: 10, idealMax: 25, max: 38 }
traits: [wind_favored]
ratings:
  seasons: { winter: 5.5, pre_spawn: 9, spawn: 7.5, post_spawn: 8.5, summer: 6, fall: 10 }
  clarities: { clear: 6, stained: 10, muddy: 10 }
  smallmouth: 7
techniques:
  - name: Swimming through cover
    structures:
      laydowns: 10
      standing_timber: 9
      brush_piles: 8.5
      docks: 8
      grass: 8.5
      lily_pads: 6
  - name: Covering water
    structures:
      riprap: 8.5
      points: 8
      flats: 8
      creek_channels: 8
      rock: 7.5
      bridges: 7.5
      bluffs: 6
      humps: 5.5
      ledges: 5

sizes: { shallow: 3/8 oz, middle: 1/2 oz, deep: 3/4 oz }
signatureColor: Chartreuse and white
colors:
  clear: { bright: Natural shad, low: White }
  stained: { bright: Golden shiner, low: Chartreuse and white }
  muddy: { bright: Chartreuse and white, low: Chartreuse }
trailers: { coldWater: 3 in curly-tail grub, warmWater: 3.5 in split tail }
gear:
  rod: 7 ft, medium-heavy
  reel: Baitcaster, 6.4:1
  line: 17 lb fluorocarbon

retrieves:
  - id: spinnerbait_wind_and_flare
    name: Wind and flare
    description: >-
      Reel at a medium pace with the rod at nine o’clock, and every sixth turn twitch the tip so the
      skirt puffs and the blades stutter. The everyday retrieve for covering a bank.
    diagram: { motion: stop_and_go, waterColumn: shallow, cover: open }
    pace: medium

  - id: spinnerbait_slow_roll
    name: Slow roll
    description: >-
      Let it sink, keep the tip low and wind just fast enough to turn the blades, brushing bottom
      now and then. A big Colorado blade lets you go slowest. For cold water, when bass feed but
      will not hurry.
    diagram: { motion: steady, waterColumn: bottom, cover: wood }
    pace: slow
    cues: [cold_water]

  - id: spinnerbait_bump_the_stump
    name: Bump the stump
    description: >-
      Cast past the wood, steer the bait into it with the tip up, and stop for one beat as it rolls
      off. Give good cover three angles. The collision triggers bass that let a clean pass go by.
    diagram: { motion: deflect, waterColumn: shallow, cover: wood }
    pace: medium
    structures: [laydowns, standing_timber, brush_piles, docks]

  - id: spinnerbait_burn_and_bulge
    name: Burn and bulge
    description: >-
      Start winding as it lands, rod at ten o’clock, fast enough that twin silver willow blades hump
      the surface without breaking it. In clear, choppy water speed denies bass a good look.
    diagram: { motion: burn, waterColumn: shallow, cover: open }
    pace: fast
    cues: [wind, warm_water, clear]

  - id: spinnerbait_muddy_thump
    name: Muddy thump
    description: >-
      Use a gold or orange Colorado blade, hold the tip high and crawl it in a dead straight line
      within a hand of the cover. In mud, a predictable path lets bass home in by feel.
    diagram: { motion: steady, waterColumn: shallow, cover: wood }
    pace: slow
    cues: [muddy]

  - id: spinnerbait_helicopter
    name: Helicopter
    description: >-
      Cast to the face and let it spiral down on a semi-tight line, following with the tip. Lift to
      eleven o’clock and drop it again. For bass suspended against anything vertical.
    diagram: { motion: lift_and_fall, waterColumn: middle, cover: rock }
    pace: slow
    structures: [bluffs, bridges, ledges]

id: squarebill_crankbait
name: Squarebill crankbait
category: crankbait
summary: >-
  A buoyant shallow diver whose square lip kicks it off wood and rock.
appeal: >-
  Each bounce off cover looks like prey in trouble, so bass strike on reflex.
aliases:
  - squarebill
  - square bill
  - square bill crankbait
  - shallow crankbait
  - shallow crank
  - kvd 1.5
  - kvd 2.5
  - rc 1.5
  - balsa crankbait
  - speed trap
  - 1-minus
  - wake bait

waterColumn: shallow
pace: fast
depthFt: { min: 1, max: 6 }
waterTempC: { min: 6, idealMin: 12, idealMax: 28, max: 38 }
traits: [exposed_hooks, wind_favored]
ratings:
  seasons: { winter: 4, pre_spawn: 8.5, spawn: 6.5, post_spawn: 8.5, summer: 7.5, fall: 9.5 }
  clarities: { clear: 4.5, stained: 10, muddy: 9.5 }
  smallmouth: 5
techniques:
  - name: Deflecting off cover
    structures: { laydowns: 9.5, standing_timber: 8.5, docks: 7, brush_piles: 6, bridges: 7.5 }
  - name: Cranking rock
    structures: { riprap: 10, rock: 9, points: 7 }
  - name: Covering water
    structures: { flats: 8, creek_channels: 8.5, grass: 6 }

sizes: { shallow: 3/8 oz, middle: 1/2 oz, deep: 1/2 oz }
signatureColor: Chartreuse and black
colors:
  clear: { bright: Ghost minnow, low: Bluegill, preSpawn: Brown craw }
  stained: { bright: Sexy shad, low: Chartreuse and blue, preSpawn: Red craw }
  muddy: { bright: Chartreuse and black, low: Chartreuse and black, preSpawn: Red craw }
gear:
  rod: 7 ft, medium-heavy moderate
  reel: Baitcaster, 6.8:1
  line: 15 lb fluorocarbon

retrieves:
  - id: squarebill_crankbait_crash_and_pause
    name: Crash and pause
    description: >-
      Aim at the wood and reel into it with the rod at nine o’clock. As it caroms off, stop for one
      second, then go again. Make several casts to any good log; the strike comes in the pause.
    diagram: { motion: deflect, waterColumn: shallow, cover: wood }
    pace: medium
    structures: [laydowns, standing_timber, brush_piles, docks]

  - id: squarebill_crankbait_grind_the_rocks
    name: Grind the rocks
    description: >-
      Cast almost parallel to the bank and wind briskly with the tip down so the lip chatters the
      whole way. Lift the rod if it digs too hard. Best when wind or current washes the stones.
    diagram: { motion: deflect, waterColumn: bottom, cover: rock }
    pace: fast
    structures: [riprap, rock, points, bridges]

  - id: squarebill_crankbait_hunt_and_stall
    name: Hunt and stall
    description: >-
      Crank five quick turns with the tip low, hesitate, then switch the rod to your other side so
      the bait veers. It fakes a deflection where there is little to hit.
    diagram: { motion: stop_and_go, waterColumn: shallow, cover: open }
    pace: medium

  - id: squarebill_crankbait_worm_it_through
    name: Worm it through
    description: >-
      Pull with the rod, not the reel, until you feel a limb. Give slack so the bait backs up and
      floats over, then pull again. For thick tops and for bass that will not leave them.
    diagram: { motion: lift_and_fall, waterColumn: shallow, cover: wood }
    pace: slow
    structures: [laydowns, brush_piles, standing_timber]

  - id: squarebill_crankbait_plow_the_mud
    name: Plow the mud
    description: >-
      Throw into water shallower than it dives and wind slowly, tip at the surface, so it digs and
      wags without a break. In mud the steady commotion gives bass a line to follow.
    diagram: { motion: steady, waterColumn: bottom, cover: open }
    pace: slow
    cues: [muddy]

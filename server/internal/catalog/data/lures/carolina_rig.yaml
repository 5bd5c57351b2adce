id: carolina_rig
name: Carolina rig
category: soft_plastic
summary: >-
  A heavy sinker ahead of a long leader. It reads the bottom while the bait drifts behind.
appeal: >-
  The sinker finds the hard spots while the plastic drifts along behind at an easy pace.
aliases:
  - carolina
  - c-rig
  - c rig
  - crig
  - carolina rigged
  - ball and chain
  - split shot rig
  - split shot
  - mojo rig

waterColumn: bottom
pace: slow
depthFt: { min: 5, max: 30 }
waterTempC: { min: 6, idealMin: 13, idealMax: 30, max: 42 }
ratings:
  seasons: { winter: 4.5, pre_spawn: 7.5, spawn: 6.5, post_spawn: 9, summer: 8.5, fall: 6.5 }
  clarities: { clear: 9, stained: 10, muddy: 5 }
  smallmouth: 6
techniques:
  - name: Dragging bottom
    structures:
      points: 9.5
      flats: 9.5
      humps: 9
      ledges: 8.5
      creek_channels: 8
      rock: 6
      grass: 6

sizes: { shallow: Lizard on 1/2 oz, middle: Lizard on 3/4 oz, deep: Creature on 1 oz }
signatureColor: Watermelon red
colors:
  clear: { bright: Watermelon red, low: Green pumpkin }
  stained: { bright: Green pumpkin, low: Junebug }
  muddy: { bright: Junebug, low: Black and chartreuse }
gear:
  rod: 7 ft 6 in, heavy
  reel: Baitcaster, 7.1:1
  line: 17 lb fluorocarbon, 15 lb leader

retrieves:
  - id: carolina_rig_side_sweep
    name: Side sweep
    description: >-
      Pull the rod slowly from in front of you to your hip, then rest two seconds as you reel back.
      Set with the same sideways motion. Use it to comb broad structure for scattered bass.
    diagram: { motion: drag, waterColumn: bottom, cover: open }
    pace: medium

  - id: carolina_rig_stall_on_the_rough
    name: Stall on the rough
    description: >-
      The instant the sinker grates on shell or gravel, stop, hold the rod level and count to eight
      while the bait settles. Inch through the rest. For small sweet spots on a smooth bottom.
    diagram: { motion: dead_stick, waterColumn: bottom, cover: rock }
    pace: slow
    structures: [points, humps, ledges, rock]

  - id: carolina_rig_power_drag
    name: Power drag
    description: >-
      Go to your heaviest sinker, point the tip low and wind without stopping so it kicks up a trail
      of silt. In warm water it searches almost as quickly as a crankbait.
    diagram: { motion: steady, waterColumn: bottom, cover: open }
    pace: fast
    cues: [warm_water]

  - id: carolina_rig_float_the_sprigs
    name: Float the sprigs
    description: >-
      Lighten the weight, lengthen the leader and pop the rod up to eleven o’clock every few seconds
      so the plastic rises and drifts down. For short, scattered grass that swallows a jig.
    diagram: { motion: hop, waterColumn: bottom, cover: grass }
    pace: medium
    structures: [grass, flats]

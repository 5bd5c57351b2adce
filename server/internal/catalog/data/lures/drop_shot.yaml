id: drop_shot
name: Drop shot
category: finesse
summary: >-
  A small bait tied above the sinker, so it hovers at eye level for as long as you like.
appeal: >-
  A drop shot holds a small bait at eye level for as long as a bass needs to decide.
aliases:
  - dropshot
  - drop-shot
  - drop shot rig
  - dropshot rig
  - down shot
  - roboworm
  - robo worm
  - flat worm
  - flatworm
  - dream shot
  - power shot
  - bubba shot

waterColumn: bottom
pace: slow
depthFt: { min: 4, max: 45 }
waterTempC: { min: -4, idealMin: 6, idealMax: 30, max: 42 }
ratings:
  seasons: { winter: 8, pre_spawn: 7, spawn: 8, post_spawn: 9, summer: 10, fall: 8 }
  clarities: { clear: 10, stained: 6.5, muddy: 2 }
  smallmouth: 10
techniques:
  - name: Shaking on bottom
    structures:
      humps: 10
      points: 10
      rock: 10
      bluffs: 8.5
      brush_piles: 9
      ledges: 8
      bridges: 8.5
      docks: 8
      standing_timber: 7.5
      creek_channels: 8
      riprap: 7.5
      flats: 7.5
      grass: 6.5

sizes: { shallow: Worm on 3/16 oz, middle: Worm on 1/4 oz, deep: Worm on 3/8 oz }
signatureColor: Morning dawn
colors:
  clear: { bright: Morning dawn, low: Green pumpkin }
  stained: { bright: Morning dawn, low: Oxblood }
  muddy: { bright: Junebug, low: Black }
gear:
  rod: 7 ft, medium-light
  reel: Spinning, 2500
  line: 10 lb braid, 8 lb leader

retrieves:
  - id: drop_shot_cast_and_quiver
    name: Cast and quiver
    description: >-
      Leave the sinker planted, hold the rod at ten o’clock and tremble only the slack for five
      seconds. Drag it a little and repeat. Set by reeling. Start here on any structure in clean
      water.
    diagram: { motion: shake, waterColumn: bottom, cover: rock }
    pace: medium

  - id: drop_shot_drop_on_their_heads
    name: Drop on their heads
    description: >-
      Lower it to a fish on the graph, stop as the weight lands and hold the rod level and still.
      Move on after ten seconds. Use it in water deep enough that the boat does not spook them.
    diagram: { motion: vertical, waterColumn: bottom, cover: open }
    pace: medium
    cues: [deep, calm]

  - id: drop_shot_drift_and_drag
    name: Drift and drag
    description: >-
      Go one sinker heavier, cast upwind and let the boat tow it with the rod low, feeding line to
      keep contact. It covers big shoals when waves make casting to a spot hopeless.
    diagram: { motion: drag, waterColumn: bottom, cover: rock }
    pace: fast
    cues: [wind]

  - id: drop_shot_slack_and_sink
    name: Slack and sink
    description: >-
      Tighten until the leader stands up, then drop the tip so the bait drifts to the bottom by
      itself. Wait three seconds and raise it again. For bright days when bass shy from a shaken
      worm.
    diagram: { motion: lift_and_fall, waterColumn: bottom, cover: open }
    pace: slow
    cues: [sun]

  - id: drop_shot_pitch_to_the_edge
    name: Pitch to the edge
    description: >-
      Rig the worm weedless on a short leader, pitch beside the cover and nod the raised tip for a
      count of eight. It catches the bass that a jig left behind.
    diagram: { motion: pitch, waterColumn: bottom, cover: wood }
    pace: medium
    structures: [brush_piles, standing_timber, docks]

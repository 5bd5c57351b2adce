id: glide_bait
name: Glide bait
category: swimbait
summary: >-
  A big jointed bait that swims in a wide S. Few bites, but from the largest fish.
appeal: >-
  The big, slow S-curve draws out the largest bass, and even followers show where they live.
aliases:
  - glide
  - glider
  - glidebait
  - s-waver
  - s waver
  - slide swimmer
  - deps 250
  - chad shad
  - hard swimbait
  - big swimbait
  - jointed swimbait
  - bull shad
  - huddleston

waterColumn: shallow
pace: medium
depthFt: { min: 1, max: 8 }
waterTempC: { min: 6, idealMin: 11, idealMax: 23, max: 32 }
traits: [exposed_hooks, draws_fish_up]
ratings:
  seasons: { winter: 4, pre_spawn: 8, spawn: 7, post_spawn: 7.5, summer: 3.5, fall: 7 }
  clarities: { clear: 10, stained: 6, muddy: 1 }
  smallmouth: 5
techniques:
  - name: Swimming through cover
    structures: { docks: 10, laydowns: 8.5, standing_timber: 8.5, grass: 6.5, brush_piles: 7 }
  - name: Swimming open water
    structures: { points: 8.5, bluffs: 8, bridges: 8, rock: 7, flats: 6, riprap: 6.5 }

sizes: { shallow: 7 in, middle: 8 in, deep: 8 in }
signatureColor: Golden shiner
colors:
  clear: { bright: Gizzard shad, low: Bone }
  stained: { bright: Golden shiner, low: Bone }
  muddy: { bright: Bone, low: Chartreuse shad }
gear:
  rod: 8 ft, heavy
  reel: Large baitcaster, 5.8:1
  line: 25 lb copolymer

retrieves:
  - id: glide_bait_lazy_s
    name: Lazy S
    description: >-
      Aim the rod down the line and turn the handle slowly and evenly so the bait snakes by itself.
      Watch behind and below it. Use it to raise fish along any clear-water bank.
    diagram: { motion: glide, waterColumn: shallow, cover: open }
    pace: slow

  - id: glide_bait_reel_chop
    name: Reel chop
    description: >-
      Keep the tip low and make sharp quarter turns of the handle, two a second, so it cuts tightly
      from side to side. Warm-water bass commit better when they get less time to look.
    diagram: { motion: walk, waterColumn: shallow, cover: open }
    pace: fast
    cues: [warm_water]

  - id: glide_bait_slide_into_the_shade
    name: Slide into the shade
    description: >-
      Bring it alongside the cover, then time one firm half turn and give slack, rod level, so it
      coasts underneath. Bass strike when they can trap it against something.
    diagram: { motion: glide, waterColumn: shallow, cover: dock }
    pace: medium
    structures: [docks, laydowns, standing_timber, bridges]

  - id: glide_bait_turn_on_the_follower
    name: Turn on the follower
    description: >-
      Swim it steadily until a shadow appears, speed up for two turns, then twitch twice with a low
      tip so it spins around. Do it well away from the boat, in water clear enough to see the fish.
    diagram: { motion: twitch_and_pause, waterColumn: shallow, cover: open }
    pace: medium
    cues: [clear]

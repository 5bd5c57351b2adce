id: jerkbait
name: Jerkbait
category: jerkbait
summary: >-
  A suspending minnow that darts, then hangs in place. The standard for cool, clear water.
appeal: >-
  A jerkbait darts like a failing baitfish, then hangs still long enough for a bass to rise to it.
aliases:
  - jerk bait
  - hard jerkbait
  - suspending jerkbait
  - vision 110
  - vision oneten
  - megabass 110
  - oneten
  - rogue
  - pointer
  - x-rap
  - xrap
  - husky jerk
  - mcstick
  - stunna
  - shadow rap
  - rip bait
  - ripbait
  - minnow bait

waterColumn: middle
pace: medium
depthFt: { min: 3, max: 10 }
waterTempC: { min: 0, idealMin: 5.5, idealMax: 17, max: 30 }
traits: [exposed_hooks, draws_fish_up, wind_favored]
ratings:
  seasons: { winter: 10, pre_spawn: 10, spawn: 6, post_spawn: 7, summer: 4, fall: 9 }
  clarities: { clear: 10, stained: 7, muddy: 1 }
  smallmouth: 10
techniques:
  - name: Twitching and pausing
    structures:
      points: 10
      rock: 9.5
      bluffs: 9
      riprap: 8.5
      flats: 8
      grass: 8
      humps: 8
      standing_timber: 8
      creek_channels: 8
      bridges: 8
      docks: 7
      brush_piles: 7
      ledges: 6

sizes: { shallow: 3.5 in, middle: 4.5 in, deep: 4.5 in deep diver }
signatureColor: Gold and black
colors:
  clear: { bright: Ghost minnow, low: Pearl white }
  stained: { bright: Chrome and blue, low: Gold and black }
  muddy: { bright: Clown, low: Chartreuse shad }
gear:
  rod: 6 ft 8 in, medium
  reel: Baitcaster, 7.1:1
  line: 10 lb fluorocarbon

retrieves:
  - id: jerkbait_twitch_twitch_pause
    name: Twitch, twitch, pause
    description: >-
      With the tip down, snap slack line twice and wait two or three seconds. Mix in single snaps,
      and use the reel only to gather slack. Start here, then lengthen or shorten the pause to suit
      the fish.
    diagram: { motion: twitch_and_pause, waterColumn: middle, cover: open }
    pace: medium

  - id: jerkbait_long_soak
    name: Long soak
    description: >-
      Wind it to depth, give one soft tap with a low rod and leave it for a count of ten, watching
      where the line meets the water. The colder the water, the longer you wait.
    diagram: { motion: twitch_and_pause, waterColumn: middle, cover: rock }
    pace: slow
    cues: [cold_water]

  - id: jerkbait_nonstop_slash
    name: Nonstop slash
    description: >-
      Hit it with hard, continuous downward snaps and never rest more than a second. Speed up if a
      fish follows. For active bass in clear water, smallmouth above all.
    diagram: { motion: twitch_and_pause, waterColumn: shallow, cover: open }
    pace: fast
    seasons: [post_spawn, summer, fall]
    cues: [clear]

  - id: jerkbait_sweep_and_hover
    name: Sweep and hover
    description: >-
      Instead of snapping, draw the rod smoothly sideways for an arm’s length and let the bait coast
      for six seconds. Use it after a front, when a sharp dart makes bass flinch.
    diagram: { motion: stop_and_go, waterColumn: middle, cover: open }
    pace: slow
    cues: [post_front]

  - id: jerkbait_hang_it_over_cover
    name: Hang it over cover
    description: >-
      Work it quickly, tip low, until it is right above the cover. Stop for five seconds, then nudge
      it so it turns without leaving. It gives a buried bass time to swim up.
    diagram: { motion: twitch_and_pause, waterColumn: middle, cover: wood }
    pace: medium
    structures: [standing_timber, brush_piles, docks]

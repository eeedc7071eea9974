# Reviews are given out in this order, which sets the spread of ratings.
reviews:
  - rating: 5
    text: Calm, funny and watchful. Our nine-year-old still talks about it.
  - rating: 5
    text: The best morning of our whole holiday. Small group, no rushing, and a guide who clearly loves the place.
    reply: Thank you! Groups like yours are why I keep them small. Come back in the autumn.
  - rating: 4
    text: Well organised and good value. The meeting point took us a few minutes to find, so arrive early.
    reply: Thanks for the tip. I have rewritten the directions.
  - rating: 5
    text: I was a complete beginner and never felt like one. Everything was explained before I had to ask.
  - rating: 5
    text: Booked the night before, and it could not have been easier. We saw things we would have gone straight past on our own.
  - rating: 5
    text: Worth every cent.
  - rating: 4
    text: A lovely few hours. I would have liked a little longer at the last stop.
  - rating: 5
    text: Took my dad for his seventieth. The pace was set to suit him without anyone making a thing of it, and he has the photo on his fridge.
    reply: It was an honour. Tell him the next one is waiting.
  - rating: 5
    text: ''
  - rating: 5
    text: Our second time, and somehow better than the first. Great stories and good gear.
  - rating: 3
    text: The guide was great, but the weather turned and we finished early.
    reply: I'm sorry that we had to cut it short. Get in touch when you are back and I'll make it up to you.
  - rating: 5
    text: Patient with the slowest of us and still a challenge for the keenest. That is hard to do.
  - rating: 5
    text: Friendly, on time and full of local knowledge. We left with a list for the rest of the week.

# Each guide's slug, with the slugs of the guides whom they endorse.
endorsements:
  nora-lind: [sam-whitaker, maya-okafor]
  sam-whitaker: [nora-lind, erik-halvorsen]
  maya-okafor: [nora-lind, sam-whitaker]
  erik-halvorsen: [nora-lind, maya-okafor]
  kai-kealoha: [leilani-souza, captain-tom]
  leilani-souza: [kai-kealoha]
  captain-tom: [kai-kealoha]
  ines-carvalho: [tiago-mendes, marta-figueiredo]
  tiago-mendes: [marta-figueiredo, ines-carvalho]
  marta-figueiredo: [tiago-mendes]

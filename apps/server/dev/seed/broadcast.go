package seed

func (s *seeder) seedBroadcasts() {}

package seed

func (s *seeder) seedTasks() {}

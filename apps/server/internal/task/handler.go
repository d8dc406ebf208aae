package task

// Handler serves the task routes.
type Handler struct {
	Service *Service
}

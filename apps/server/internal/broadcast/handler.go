package broadcast

// Handler serves the broadcast routes.
type Handler struct {
	Service *Service
}

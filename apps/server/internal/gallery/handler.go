package gallery

// Handler serves the gallery routes.
type Handler struct {
	Service *Service
}

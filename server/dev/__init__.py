"""Development entry points, stand-ins and generators. Production never imports them."""

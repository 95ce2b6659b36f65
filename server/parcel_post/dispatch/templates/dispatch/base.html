{% load static %}<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="robots" content="noindex" />
    <meta name="theme-color" content="#0A4F3D" />
    <title>{% block title %}{% endblock %} · Parcel Post</title>
    <link rel="icon" href="{% static 'core/logo.svg' %}" />
    <link rel="stylesheet" href="{% static 'dispatch/page.css' %}" />
  </head>
  <body>
    <header><img src="{% static 'core/logo.svg' %}" alt="" /> Parcel Post</header>
    <main>{% block content %}{% endblock %}</main>
  </body>
</html>
